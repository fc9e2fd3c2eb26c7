import { useId } from 'react';

/** Radio buttons drawn as segments. */
export default function SegmentedControl({ label, values, getLabel, value, onChange }) {
  const groupName = useId();
  return (
    <div
      role="radiogroup"
      aria-label={label}
      className="inline-flex flex-wrap gap-0.5 rounded-[1.4375rem] border bg-fill p-0.5"
    >
      {values.map((optionValue) => (
        <label
          key={optionValue}
          className="relative grid min-h-8.5 grow place-items-center rounded-full px-3.5 font-semibold whitespace-nowrap text-text-secondary hover:text-text has-checked:bg-action has-checked:text-on-action pointer-coarse:min-h-10"
        >
          <input
            type="radio"
            name={groupName}
            checked={optionValue === value}
            onChange={() => onChange(optionValue)}
            className="absolute inset-0 size-full appearance-none rounded-full border-0"
          />
          {getLabel(optionValue)}
        </label>
      ))}
    </div>
  );
}
