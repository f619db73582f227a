import { DateOrderSurvey } from '../../../functions/contract/dateOrder';
import { parseDateCell } from '../../../functions/contract/dateParser';

const surveyDates = (acceptedTexts, refusedTexts = []) => {
  const survey = new DateOrderSurvey();
  [...acceptedTexts, ...refusedTexts].forEach((text, index) =>
    survey.addCell(index + 1, parseDateCell(text), () =>
      acceptedTexts.includes(text),
    ),
  );
  return survey.getResult();
};

it.each([
  ['3/4/26', 'monthFirst'],
  ['04.03.2026', 'dayFirst'],
  ['3.4.26 3.14.26 3.15.26', 'monthFirst'],
  ['3/4/26 4/25/26 13/6/26', 'monthFirst'],
  ['3/4/26 13/6/26 14/6/26', 'dayFirst'],
  ['3/4 13/6 14/6', 'dayFirst'],
  ['3/4/26 13/6/26', null],
  ['3/4/26 13/6/26 13/06/2026', null],
  ['3/4/26 13/6/26 14/6/26 6/15/26 6/16/26', null],
])('the order of %s is %s', (texts, expectedOrder) => {
  expect(surveyDates(texts.split(' ')).order).toBe(expectedOrder);
});

it('has no result where the order affects no date', () => {
  expect(surveyDates(['2026-03-04', '4 March 2026', '5/5/26'])).toBeNull();
});

it('ignores the date of one refused row', () => {
  expect(surveyDates(['3/4/26'], ['13/6/26']).order).toBe('monthFirst');
});

it('asks where several refused rows contradict the usual order', () => {
  expect(surveyDates(['3/4/26'], ['13/6/19', '14/6/19'])).toMatchObject({
    order: null,
    outlier: { line: 2 },
  });
});
