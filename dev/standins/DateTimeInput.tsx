import type { DateTimeInputProps } from '@chalkpack/frontend/src/services/services';
import { corner, space, touch } from '@chalkpack/frontend/src/theme/measures';
import { useLook } from '@chalkpack/frontend/src/theme/theme';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const { colors, dark, textScale } = useLook();
  // A date that is half typed is not yet the caller's business.
  const [typing, setTyping] = useState<string | null>(null);
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };
  return (
    <input
      type={mode}
      required
      {...(mode === 'date' && { min: '1900-01-01', max: '9999-12-31' })}
      aria-label={label}
      value={typing ?? parts[mode]}
      onBlur={() => setTyping(null)}
      onChange={({ target }) => {
        const { date, time }: typeof parts = { ...parts, [mode]: target.value };
        setTyping(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(new Date(`${date}T${time}`));
      }}
      style={{
        boxSizing: 'border-box',
        minHeight: touch.min,
        maxWidth: '100%',
        padding: `0 ${space.md}px`,
        border: 0,
        borderRadius: corner.pill,
        background: colors.accentTint,
        color: colors.accent,
        colorScheme: dark ? 'dark' : 'light',
        font: `600 ${14 * textScale}px Roboto, system-ui, sans-serif`,
      }}
    />
  );
}
