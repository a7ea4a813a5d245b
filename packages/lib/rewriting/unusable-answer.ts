const REASONS = {
  empty: "The model gave no text.",
  cutOff: "The model’s text was cut off, so it was not saved.",
  strayed: "The model strayed from your text, so its version was not saved.",
};

/** An answer that must not be saved. A shorter passage, or another try, may go better. */
export class UnusableAnswer extends Error {
  constructor(reason: keyof typeof REASONS) {
    super(REASONS[reason]);
  }
}
