import { matchesCropQuery } from "../crop-text";

it.each([
  ["Tomato", ""],
  ["Tomato", " TOM "],
  ["Tomato", "tomatoes"],
  ["Strawberry", "strawberries"],
  ["Cabbage", "cabbages"],
  ["Celery", "céler"],
  ["Pak choi (bok choy)", "bok  choi"],
])("matches %j with the query %j", (name, query) => {
  expect(matchesCropQuery(name, query)).toBe(true);
});

it.each([
  ["Tomato", "s"],
  ["Bean", "bes"],
  ["Tomato", "tomato basil"],
  ["Tomato", ".*"],
])("does not match %j with the query %j", (name, query) => {
  expect(matchesCropQuery(name, query)).toBe(false);
});
