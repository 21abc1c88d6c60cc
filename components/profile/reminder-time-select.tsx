import { Select } from '@/components/ui';
import { useText } from '@/hooks/use-text';

import { Labelled } from './labelled';

const HALF_HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0')).flatMap(
  (hour) => [`${hour}:00`, `${hour}:30`],
);

type Props = { value: string; onChange: (time: string) => void };

export function ReminderTimeSelect({ value, onChange }: Props) {
  const label = useText().profile.reminderTime;
  const times = [...new Set([...HALF_HOURS, value])].sort();
  const options = times.map((time) => ({ value: time, label: time }));
  return (
    <Labelled label={label}>
      <Select label={label} value={value} options={options} onChange={onChange} />
    </Labelled>
  );
}
