import type { ReactNode } from "react";

import { Label } from "./Label";

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Label role="alert" aria-live="polite" kind="smallStrong" tone="alert">
      {message}
    </Label>
  );
}
