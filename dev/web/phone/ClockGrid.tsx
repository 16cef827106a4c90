// The hours and minutes in the time dialog.

interface Props {
  value: string;
  onChange: (time: string) => void;
}

const numbers = (length: number, step: number) =>
  Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));

export function ClockGrid({ value, onChange }: Props) {
  const [hour, minute] = value.split(':');
  const parts = [
    {
      name: 'Hour',
      options: numbers(24, 1),
      timeWith: (option: string) => `${option}:${minute}`,
    },
    {
      name: 'Minute',
      options: numbers(12, 5),
      timeWith: (option: string) => `${hour}:${option}`,
    },
  ];

  return parts.map(({ name, options, timeWith }) => (
    <div key={name} className="choices clock" role="group" aria-label={name}>
      <small aria-hidden>{name}</small>
      {options.map(option => (
        <button
          key={option}
          aria-pressed={timeWith(option) === value}
          onClick={() => onChange(timeWith(option))}
        >
          {option}
        </button>
      ))}
    </div>
  ));
}
