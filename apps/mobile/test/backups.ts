/** A task with the fields that any backup has, and none that only sync needs. */
export function plainTask(id, fields = {}) {
  const at = "2027-01-05T08:00:00.000Z";
  return {
    id,
    title: `Task ${id}`,
    urgent: false,
    tagIds: [],
    createdAt: at,
    updatedAt: at,
    deleted: false,
    ...fields,
  };
}

export function backupText(tasks, tags = []) {
  return JSON.stringify({ format: 1, tasks, tags });
}

/** Years of completed tasks, and a few that are open. */
export function longHistory(count) {
  return Array.from({ length: count }, (_, index) => {
    const day = new Date(Date.UTC(2027, 0, 3) - Math.floor(index / 10) * 86_400_000).toISOString();
    return plainTask(`00000000-0000-4000-8000-${String(index).padStart(12, "0")}`, {
      title: `Errand ${index} at the café`,
      notes:
        index % 4 === 0
          ? 'Ask about the "spare" key {and} the [gate] code.\n'.repeat(3).trim()
          : undefined,
      date: day.slice(0, 10),
      tagIds: ["starter-household"],
      completedAt: index < 30 ? undefined : day,
    });
  });
}
