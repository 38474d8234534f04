import { PIN_LENGTH } from '@sureline/core/family';
import { useController } from 'react-hook-form';
import { FormField } from '../forms';
import { ChipRow } from '../ui';
import { AvatarPicker } from './AvatarPicker';

const HAND_OPTIONS = [
  { value: false, label: 'Right-handed', icon: 'hand-right' },
  { value: true, label: 'Left-handed', icon: 'hand-left' },
];

/** The `displayName`, `avatar` and `leftHanded` fields of `form`. */
export function ChildFields({ form }) {
  const { field: avatarField } = useController({ control: form.control, name: 'avatar' });
  const { field: handField } = useController({ control: form.control, name: 'leftHanded' });
  return (
    <>
      <FormField
        form={form}
        name="displayName"
        label="First name or nickname"
        hint="We never ask for a surname, birthday or e-mail address."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <AvatarPicker value={avatarField.value} onChange={avatarField.onChange} />
      <ChipRow options={HAND_OPTIONS} value={handField.value} onChange={handField.onChange} />
    </>
  );
}

/** The `pin` field of `form`. The digits are visible, so that a typing mistake is seen. */
export function PinField(fieldProps) {
  return (
    <FormField
      name="pin"
      inputMode="numeric"
      maxLength={PIN_LENGTH}
      autoComplete="off"
      {...fieldProps}
    />
  );
}
