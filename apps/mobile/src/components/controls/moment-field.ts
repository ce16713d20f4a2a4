export interface MomentFieldProps {
  mode: "date" | "time";
  label: string;
  /** YYYY-MM-DD or HH:mm, and "" for none. In a browser it is INCOMPLETE while half typed. */
  value: string;
  /** Draws it as the chosen one among chips. */
  chosen?: boolean;
  onChange: (value: string) => void;
}

/** Stands for typed text that is no real date or time, and fails their schemas. */
export const INCOMPLETE = "incomplete";
