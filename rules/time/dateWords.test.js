const { DateTimeFormat } = Intl;

// On iOS, the `calendar` option has no effect.
function formatDateOnIphone(ownLocale) {
  jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation(
      (locale = ownLocale, options) =>
        new DateTimeFormat(locale, { ...options, calendar: undefined }),
    );
  jest.resetModules();
  return jest.requireActual("./dateWords.js").formatDate;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["fa-IR", "March 2026"],
  ["ar-SA-u-ca-islamic-umalqura", "March 2026"],
  ["de-DE", "März 2026"],
])("an iPhone in %s names the month that Records counts", (locale, name) => {
  expect(formatDateOnIphone(locale)("2026-03-01", "monthWithYear")).toBe(name);
});
