import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../styles';
import { swatches } from '../../../styles/canvasColors';
import { AppText, Icon, IconButton } from '../../ui';
import { StepSlider } from './StepSlider';

extend([namesPlugin]);

const HSL_CHANNELS = [
  { channel: 'h', label: 'Hue', max: 359, buttonStep: 10 },
  { channel: 's', label: 'Vividness', max: 100, buttonStep: 5 },
  { channel: 'l', label: 'Lightness', max: 100, buttonStep: 5 },
];

export function ColorSwatch({ color, diameter, children }) {
  return (
    <View style={[styles.swatch, { width: diameter, height: diameter, backgroundColor: color }]}>
      {children}
    </View>
  );
}

function SwatchGroup({ title, options, value, size, onSelect }) {
  return (
    <View role="group" aria-label={title}>
      <AppText variant="caption" muted>
        {title}
      </AppText>
      <View style={styles.grid}>
        {options.map(({ name, color }) => (
          <IconButton
            key={color}
            label={name}
            size={size}
            selected={color === value}
            onPress={() => onSelect(color)}
          >
            <ColorSwatch color={color} diameter={size === 'large' ? 46 : 36}>
              {color === value && (
                <Icon
                  name="checkmark"
                  size={20}
                  color={colord(color).isDark() ? colors.textOnColor : colors.text}
                />
              )}
            </ColorSwatch>
          </IconButton>
        ))}
      </View>
    </View>
  );
}

function ColorMixer({ value, onChange }) {
  // Converting back from hex would lose the hue of a grey, so the HSL value is kept here.
  const [hsl, setHsl] = useState(() => colord(value).toHsl());

  function changeChannel(channel, channelValue) {
    const nextHsl = { ...hsl, [channel]: channelValue };
    setHsl(nextHsl);
    onChange(colord(nextHsl).toHex());
  }

  return (
    <View role="group" aria-label="Mix your own">
      <AppText variant="caption" muted>
        Mix your own
      </AppText>
      {HSL_CHANNELS.map(({ channel, label, ...range }) => (
        <View key={channel} style={styles.channel}>
          <AppText variant="small" style={styles.channelLabel}>
            {label}
          </AppText>
          <StepSlider
            label={label}
            decreaseLabel={`Decrease ${label.toLowerCase()}`}
            increaseLabel={`Increase ${label.toLowerCase()}`}
            value={hsl[channel]}
            min={0}
            color={value}
            onChange={(channelValue) => changeChannel(channel, channelValue)}
            style={styles.channelSlider}
            {...range}
          />
        </View>
      ))}
    </View>
  );
}

/** `onSelect(color)` reports a tapped swatch, and `onChange(color)` each move of a mixing slider. */
export function ColorPicker({ value, palette = [], size, onSelect, onChange }) {
  const paletteOptions = palette.map((color) => ({
    color,
    name: colord(color).toName({ closest: true }),
  }));
  const groupProps = { value, size, onSelect };
  return (
    <>
      {palette.length > 0 && (
        <SwatchGroup title="From this picture" options={paletteOptions} {...groupProps} />
      )}
      <SwatchGroup title="Paint box" options={swatches} {...groupProps} />
      {size !== 'large' && <ColorMixer value={value} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  channel: { flexDirection: 'row', alignItems: 'center' },
  channelLabel: { minWidth: 68 },
  channelSlider: { flex: 1 },
});
