import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { OptionSheet, type OptionSheetProps } from '../OptionSheet/OptionSheet';
import { PickerButton } from '../PickerButton/PickerButton';

export interface SelectProps<Value> extends Omit<OptionSheetProps<Value>, 'title' | 'onClose'> {
  label: string;
  placeholder?: string;
  /** What the field says, where that is more than the chosen option's label. */
  chosen?: string;
}

/** A field that opens a list of options. */
export function Select<Value>({
  label,
  placeholder,
  chosen,
  ...sheet
}: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        placeholder={placeholder}
        chosen={chosen ?? sheet.options.find(({ value }) => value === sheet.value)?.label}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && <OptionSheet title={label} onClose={() => setIsOpen(false)} {...sheet} />}
    </>
  );
}
