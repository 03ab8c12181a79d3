const PHONE_DIGITS = 8;

// Slashes, colons and commas end a run, which lets dates, times, prices and lists through.
const DIGIT_RUN = /\d[\d\s().[\]{}_*·•-]*/g;
const DOTTED_DATE = /^[0-3]\d\.[01]\d\.20\d\d\D*$/;
const DOTTED_HOURS = /^[0-2]\d\.[0-5][05] ?- ?[0-2]\d\.[0-5][05]\D*$/;
const MOBILE_WITH_ODD_BREAK = /9\d{4}[/,:|]\d{4}/;

function isPhone(run: string): boolean {
  return (
    run.replace(/\D/g, '').length >= PHONE_DIGITS &&
    !DOTTED_DATE.test(run) &&
    !DOTTED_HOURS.test(run)
  );
}

export function hasPhone(text: string): boolean {
  return MOBILE_WITH_ODD_BREAK.test(text) || (text.match(DIGIT_RUN) ?? []).some(isPhone);
}
