import { useRef, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

import { Deferred } from '../Deferred';
import { DateFace } from './-DateFace';
import type { IDateFieldProps } from './DateField.typings';

const UNSEEN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  pointerEvents: 'none',
};

/** The browser's own calendar, opened from an unseen input that lies over the field. */
export function DateField(props: IDateFieldProps): ReactElement {
  const { value, min, max, onChange } = props;
  const input = useRef<HTMLInputElement>(null);

  // The input gets the date only now, since the browser is slow to draw it.
  function open(): void {
    if (!input.current) return;
    input.current.value = value;
    input.current.showPicker();
  }

  return (
    <View>
      <DateFace field={props} onPress={open} />
      <Deferred>
        <input
          ref={input}
          type="date"
          aria-hidden
          tabIndex={-1}
          required
          min={min}
          max={max}
          onChange={({ target }) => target.validity.valid && onChange(target.value)}
          style={UNSEEN}
        />
      </Deferred>
    </View>
  );
}
