import { simulate } from "./simulation";

/** `tsx test/sync/run-simulation.ts [seeds] [first seed]` */
async function main(count = 2000, first = 1) {
  const sums = { failedSeeds: 0 };
  for (let seed = first; seed < first + count; seed++) {
    const { complaints, totals } = await simulate(seed);
    for (const [name, value] of Object.entries(totals)) sums[name] = (sums[name] ?? 0) + value;
    if (complaints.length === 0) continue;
    sums.failedSeeds++;
    process.exitCode = 1;
    console.log(`Seed ${seed}: ${complaints.join("; ")}`);
  }
  console.log({ seeds: count, ...sums });
}

void main(...process.argv.slice(2).map(Number));
