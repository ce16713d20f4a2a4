import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { usePalette } from "@/design/theming";
import { useFormats, useToday } from "@/lib/clock/useClock";

import { Chip } from "./Chip";
import type { MomentFieldProps } from "./moment-field";
import { PickerFrame } from "./PickerFrame";

/** A date or time, chosen in the system's picker. */
export function MomentField({ mode, label, value, chosen, onChange }: MomentFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const formats = useFormats();
  const today = useToday();
  const palette = usePalette();
  const isDate = mode === "date";
  const shown = value && (isDate ? formats.shortDate(value) : formats.time(value));
  const picked = value || (isDate ? today : "09:00");

  return (
    <>
      <Chip
        label={(chosen !== false && shown) || "Pick"}
        aria-label={label}
        aria-valuetext={shown || "None"}
        icon={isDate ? "calendar-outline" : "time-outline"}
        chosen={chosen === true}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <PickerFrame
          title={label}
          onDone={() => {
            onChange(picked);
            setOpen(false);
          }}
          onCancel={() => setOpen(false)}
        >
          {(display, closesOnPick) => (
            // The picker works in UTC, where no wall-clock value is skipped or shifted.
            <DateTimePicker
              testID="moment-picker"
              mode={mode}
              display={display[mode]}
              timeZoneName="UTC"
              is24Hour={formats.uses24HourClock}
              themeVariant={palette.scheme}
              accentColor={palette.brand}
              value={new Date(isDate ? `${picked}T12:00:00Z` : `${today}T${picked}:00Z`)}
              onDismiss={() => setOpen(false)}
              onValueChange={(_event, moment) => {
                if (closesOnPick) setOpen(false);
                const text = moment.toISOString();
                onChange(isDate ? text.slice(0, 10) : text.slice(11, 16));
              }}
            />
          )}
        </PickerFrame>
      )}
    </>
  );
}
