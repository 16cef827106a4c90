// A row of buttons of which one is chosen.

interface Props<Value extends string> {
  label: string;
  options: [value: Value, label: string][];
  value: string | undefined;
  onChange: (value: Value) => void;
}

export function Options<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <div className="options" role="group" aria-label={label}>
      {options.map(([option, name]) => (
        <button
          key={option}
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {name}
        </button>
      ))}
    </div>
  );
}
