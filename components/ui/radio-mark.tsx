import { Icon } from './icon';

type Props = { selected: boolean };

export function RadioMark({ selected }: Props) {
  return (
    <Icon
      name={selected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      colour={selected ? 'accent' : 'muted'}
    />
  );
}
