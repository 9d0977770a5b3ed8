import { Row } from './Stack';
import { Touchable } from './Touchable';

/** `options` maps each value to its label. `renderOption` receives `{ value, label, isChecked }`. */
export function RadioGroup({
  label,
  options,
  value,
  onChange,
  optionStyle,
  renderOption,
  ...rowProps
}) {
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" {...rowProps}>
      {Object.entries(options).map(([optionValue, optionLabel]) => (
        <Touchable
          key={optionValue}
          role="radio"
          label={optionLabel}
          isChecked={optionValue === value}
          onPress={() => onChange(optionValue)}
          style={optionStyle}
        >
          {renderOption({
            value: optionValue,
            label: optionLabel,
            isChecked: optionValue === value,
          })}
        </Touchable>
      ))}
    </Row>
  );
}
