import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export function Icon({ name }) {
  return <i aria-hidden="true" data-glyph={String.fromCodePoint(glyphMap[name])} />;
}

export function Section({ title, children }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Switch({ label, isOn, onChange }) {
  return (
    <label className="row">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

/** `options` is a list of [value, label] pairs. */
export function Select({ label, value, options, onChange }) {
  return (
    <label className="row">
      {label}
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value)}>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
