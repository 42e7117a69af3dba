import type { ReactElement } from 'react'

interface ChoiceProps<Value> {
    label: string
    /** Values by their label. */
    options: Record<string, Value>
    value: Value
    onChange: (value: Value) => void
}

export function Choice<Value>({
    label,
    options,
    value,
    onChange,
}: ChoiceProps<Value>): ReactElement {
    return (
        <fieldset className="choice">
            <legend>{label}</legend>
            {Object.entries(options).map(([optionLabel, optionValue]) => (
                <button
                    key={optionLabel}
                    aria-pressed={optionValue === value}
                    onClick={() => onChange(optionValue)}
                >
                    {optionLabel}
                </button>
            ))}
        </fieldset>
    )
}
