import * as fc from "fast-check";

import { STARTER_TAGS } from "@/lib/tags/starter-tags";
import { showTags } from "@/lib/tags/tag-model";

import { suggestFromTitle } from "./suggest";

const tags = [
  ...showTags(STARTER_TAGS),
  { id: "trip", ids: ["trip"], name: "Work trip", color: "#000" },
  { id: "weekend", ids: ["weekend"], name: "Next weekend", color: "#000" },
];

/** Wednesday morning. */
const CONTEXT = { today: "2027-01-06", time: "09:00", locale: "en-GB", tags };

/** A suggestion on one line: "title | date time day-part tags". */
function suggest(title, context = {}) {
  const found = suggestFromTitle(title, { ...CONTEXT, ...context });
  if (!found) return undefined;
  const tagNames = found.tagIds.map((id) => `#${id.replace("starter-", "")}`);
  const fields = [found.date?.replace("2027-", ""), found.time, found.dayPart, ...tagNames];
  return `${found.title} | ${fields.filter(Boolean).join(" ")}`;
}

test.each([
  ["Dentist friday 3pm #kids", "Dentist | 01-08 15:00 #kids"],
  ["Call the bank tomorrow", "Call the bank | 01-07"],
  ["Tomorrow call the bank", "call the bank | 01-07"],
  ["Pay rent today", "Pay rent | 01-06"],
  ["Bins out tonight", "Bins out | 01-06 evening"],
  ["Run tomorrow morning", "Run | 01-07 morning"],
  ["Post the parcel this afternoon", "Post the parcel | 01-06 midday"],
  ["Ring the vet this evening about the tablets", "Ring the vet about the tablets | 01-06 evening"],
  ["Quiz friday night", "Quiz | 01-08 evening"],
  ["Bank tomorrow lunchtime", "Bank | 01-07 midday"],
  ["Take vitamins in the morning", "Take vitamins | morning"],
  ["Haircut on Saturday", "Haircut | 01-09"],
  ["Haircut on Saturday at 10:30", "Haircut | 01-09 10:30"],
  ["Report by Monday", "Report | 01-11"],
  ["Library books due Thursday", "Library books due | 01-07"],
  ["Call the bank Monday about the loan", "Call the bank about the loan | 01-11"],
  ["Monday: send the invoice", "send the invoice | 01-11"],
  ["Swimming (Tuesday)", "Swimming | 01-12"],
  ["Football sat", "Football | 01-09"],
  ["Brunch sun 11am", "Brunch | 01-10 11:00"],
  ["Physio thurs 4.15pm", "Physio | 01-07 16:15"],
  ["Review next Friday", "Review | 01-15"],
  ["Clear the shed this weekend", "Clear the shed | 01-09"],
  ["Chase the quote next week", "Chase the quote | 01-13"],
  ["Follow up in 3 days", "Follow up | 01-09"],
  ["Change the filter in two weeks", "Change the filter | 01-20"],
  ["Check the oven in 45 minutes", "Check the oven | 01-06 09:45"],
  ["Move the car in 2 hours", "Move the car | 01-06 11:00"],
  ["Defrost the turkey the day after tomorrow", "Defrost the turkey | 01-08"],
  ["Tax return 31 Jan", "Tax return | 01-31"],
  ["Flowers Feb 14 #spouse", "Flowers | 02-14 #spouse"],
  ["MOT on the 3rd of March", "MOT | 03-03"],
  ["Passport interview 12 May 9:15am", "Passport interview | 05-12 09:15"],
  ["Parents' evening Thursday 14 January 6pm", "Parents' evening | 01-14 18:00"],
  ["Renew the lease 1 June 2028", "Renew the lease | 2028-06-01"],
  ["Release 2027-02-01", "Release | 02-01"],
  ["Pay the card on the 15th", "Pay the card | 01-15"],
  ["Pay rent on the 1st", "Pay rent | 02-01"],
  ["Boiler service 14/4", "Boiler service | 04-14"],
  ["Eye test 20/1 14:30", "Eye test | 01-20 14:30"],
  ["Visa expires 30/06/2027", "Visa expires | 06-30"],
  ["Stand-up 9:30", "Stand-up | 01-06 09:30"],
  ["Train 17:45", "Train | 01-06 17:45"],
  ["School run at 3", "School run | 01-06 15:00"],
  ["Lunch at noon", "Lunch | 01-06 12:00"],
  ["Dinner at 8", "Dinner | 01-06 20:00"],
  ["Call home at 8 tonight", "Call home | 01-06 20:00"],
  ["Taxi tonight at 1am", "Taxi | 01-07 01:00"],
  ["Flight tomorrow 06:10", "Flight | 01-07 06:10"],
  ["3pm call with the architect", "call with the architect | 01-06 15:00"],
  ["Workshop tomorrow 2-4pm", "Workshop | 01-07 14:00"],
  ["Tea @ 4pm", "Tea | 01-06 16:00"],
  ["Plumber, tomorrow, 8 a.m.", "Plumber | 01-07 08:00"],
  ["Put the heating on tomorrow", "Put the heating on | 01-07"],
  ["Drop by tomorrow with the keys", "Drop by with the keys | 01-07"],
  ["Buy sun cream tomorrow", "Buy sun cream | 01-07"],
  ["Black Friday returns on Monday", "Black Friday returns | 01-11"],
  ["Print Friday's slides tomorrow", "Print Friday's slides | 01-07"],
  ["Buy 1/2 kg of mince saturday", "Buy 1/2 kg of mince | 01-09"],
  ["Zahnarzt 🦷 friday", "Zahnarzt 🦷 | 01-08"],
  ["Vet appointment Tues 10am", "Vet appointment | 01-12 10:00"],
  ["Send timesheet by 5pm Friday", "Send timesheet | 01-08 17:00"],
  ["Pick up dry cleaning tmrw", "Pick up dry cleaning | 01-07"],
  ["Book club on Jan 21st at 7:30pm", "Book club | 01-21 19:30"],
  ["Cancel free trial before 20 January", "Cancel free trial | 01-20"],
  ["Saturday morning parkrun", "parkrun | 01-09 morning"],
  ["Team lunch Fri 12:30 #work", "Team lunch | 01-08 12:30 #work"],
  ["Water plants in a week", "Water plants | 01-13"],
  ["Submit expenses end of month", "Submit expenses | 01-31"],
  ["Call insurer monday morning", "Call insurer | 01-11 morning"],
  ["Collect prescription after 2pm", "Collect prescription | 01-06 14:00"],
  ["Piano lesson next tue at 4", "Piano lesson | 01-12 16:00"],
  ["Renew passport by March 1", "Renew passport | 03-01"],
  ["Dishwasher delivery 18/01 8am-12pm", "Dishwasher delivery | 01-18 08:00"],
  ["Take the cake out in half an hour", "Take the cake out | 01-06 09:30"],
  ["Meeting with landlord at 11 tomorrow", "Meeting with landlord | 01-07 11:00"],
  ["Put recycling out Sunday evening", "Put recycling out | 01-10 evening"],
  ["Blood test on Mon 11 Jan, 08:20", "Blood test | 01-11 08:20"],
  ["Email accountant first thing tomorrow", "Email accountant | 01-07 morning"],
  ["Friday stand-up 9am", "stand-up | 01-08 09:00"],
  ["Meet 3pm Friday room 4", "Meet room 4 | 01-08 15:00"],
  ["Webinar 13 Jan, 2pm EST", "Webinar, 2pm EST | 01-13"],
  ["Call HMRC Tomorrow", "Call HMRC | 01-07"],
  ["Gas engineer weds pm", "Gas engineer | 01-13 midday"],
])("%j is understood as %j", (title, expected) => {
  expect(suggest(title)).toBe(expected);
});

test.each([
  "Sun cream",
  "Get some sun",
  "Sit in the sun",
  "May I borrow the ladder",
  "Ask if we may park there",
  "March on",
  "March 5 miles with the pack",
  "April showers playlist",
  "Submit August expenses",
  "sat nav",
  "Update the sat nav",
  "Study for SAT",
  "Get wed",
  "Monitor stand",
  "1/2 cup flour",
  "Add 1/2 to the mix",
  "Buy 3/4 inch screws",
  "Read chapter 3/4",
  "Find a 24/7 pharmacy",
  "Split the bill 50/50",
  "Stretch 14/4 90m",
  "Run 5k",
  "Run 5k under 23:30",
  "Fix issue 2-3",
  "Upgrade to 2.10.27",
  "Pay 12.50 for the trip",
  "Post to flat 2a",
  "Find 10p",
  "Read John 3:16",
  "1:1 notes",
  "Look at 3 flats",
  "Meet at 10 Downing Street",
  "Bake at 180",
  "Keys are on the 3rd floor",
  "5th birthday present",
  "Morning pages",
  "Evening primrose oil",
  "Plan date night",
  "Afternoon tea voucher",
  "Watch High Noon",
  "Black Friday list",
  "Plan for Good Friday",
  "Sunday roast ingredients",
  "Cancel the Sunday Times",
  "Saturday Night Live tickets",
  "Watch Friday the 13th",
  "Cancel monday.com",
  "Read USA Today",
  "Rent Tomorrow Never Dies",
  "Type up today's notes",
  "Notes from Monday",
  "Minutes of last Friday 3pm",
  "Yoga every Tuesday at 7pm",
  "Move Monday to Friday",
  "Weekend bag",
  "Meditate for 10 minutes",
  "30 day challenge",
  "Second coat of paint",
  "Do it now",
  "Taxes 2026",
  "Call 0800 123 456",
  "Reply to #1234",
  "Learn C#",
  "Buy milk #groceries",
  'Finish "See you tomorrow"',
  "Buy 2 dozen eggs",
  "Replace 9V battery",
  "Order size 5/6 wellies",
  "Watch 28 Days Later",
  "Read 1984",
  "Fix the night light",
  "Order 4x6 prints",
  "Donate to March of Dimes",
  "Research Mon Repos hotel",
  "Learn Python in 30 days",
  "Try the 5:2 diet",
  "Crop photos to 16:9",
  "Buy Sunday best shoes",
  "Return Wednesday Addams costume",
  "Sort out 401k",
  "Descale kettle 1/4 vinegar",
  "Listen to the Today programme",
  "Write 500 words a day",
  "Keep thermostat at 19",
  "Ask about Saturday opening hours",
  "Tell them where I am",
  "Watch Friday Night Lights",
])("%j gets no suggestion", (title) => {
  expect(suggest(title)).toBeUndefined();
});

test.each([
  ["en-GB", "04-03"],
  ["de-DE", "04-03"],
  ["ar-EG", "04-03"],
  ["en-US", "03-04"],
  ["ja-JP", "03-04"],
])("3/4 in %s is %s", (locale, date) => {
  expect(suggest("Dentist 3/4", { locale })).toBe(`Dentist | ${date}`);
  expect(suggest("Dentist 3/4/2027", { locale })).toBe(`Dentist | ${date}`);
});

describe("looking forward", () => {
  test.each([
    ["Gym 8am", "Gym | 01-07 08:00"],
    ["Gym tuesday", "Gym | 01-12"],
    ["Gym wednesday", "Gym | 01-13"],
    ["Gym this wednesday", "Gym | 01-06"],
    ["Gym wednesday 6pm", "Gym | 01-06 18:00"],
    ["Gym wednesday 8am", "Gym | 01-13 08:00"],
    ["Gym 2 Jan", "Gym | 2028-01-02"],
    ["Gym 29 Feb", "Gym | 2028-02-29"],
    ["Gym yesterday", undefined],
    ["Gym 14/4/1990 3pm", undefined],
    ["Gym 31/2", undefined],
    ["Gym 31/2/2028", undefined],
    ["Gym 2027-02-30", undefined],
  ])("%j gives %j", (title, expected) => {
    expect(suggest(title)).toBe(expected);
  });

  test("late on New Year's Eve, the next hours are in the new year", () => {
    const context = { today: "2027-12-31", time: "23:30" };
    expect(suggest("Call in 1 hour", context)).toBe("Call | 2028-01-01 00:30");
    expect(suggest("Call tomorrow", context)).toBe("Call | 2028-01-01");
  });

  test("on a Sunday, this weekend is today", () => {
    expect(suggest("Mow this weekend", { today: "2027-01-10" })).toBe("Mow | 01-10");
  });
});

test.each([
  ["Pay nursery #KIDS #financial #kids", "Pay nursery | #kids #financial"],
  ["#work trip book the hotel", "book the hotel | #trip"],
  ["Paint #next weekend", "Paint | #weekend"],
  ["Plan #workshop friday", "Plan #workshop | 01-08"],
  ["Tuesday or Thursday #work", "Tuesday or Thursday | #work"],
  ["Dinner tomorrow, pack on Friday #self", "Dinner tomorrow, pack on Friday | #self"],
])("only existing tags are taken from %j", (title, expected) => {
  expect(suggest(title)).toBe(expected);
});

test.each(["", "tomorrow", "friday 3pm #kids", "at 3pm!", `${"word ".repeat(100)}tomorrow`])(
  "a title that would be left empty, or is far too long, gets no suggestion (%#)",
  (title) => {
    expect(suggest(title)).toBeUndefined();
  },
);

test("no mix of words gives a past or impossible date, an empty title or a crash", () => {
  const words = fc.constantFrom(
    ..."Call on at by in the next last this friday sat may 31 feb 3/4 14/4 90m 1990 9999999 years days hours 3pm 24:00 12am 7:30 tonight morning ago 2nd #kids , ( ) - 🦷".split(
      " ",
    ),
  );
  fc.assert(
    fc.property(
      fc.array(fc.oneof({ arbitrary: words, weight: 9 }, fc.string()), { maxLength: 8 }),
      (parts) => {
        const found = suggestFromTitle(parts.join(" "), CONTEXT);
        if (!found) return;
        expect(found.title).toMatch(/^[^\0]+$/);
        expect(found.time ?? "00:00").toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
        const date = found.date ?? CONTEXT.today;
        expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
        expect(date >= CONTEXT.today).toBe(true);
      },
    ),
    { seed: 6, numRuns: 3000 },
  );
});
