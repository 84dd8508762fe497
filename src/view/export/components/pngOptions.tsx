import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../../assets/theme';
import { AppText } from '../../../components/appText';
import { Dialog } from '../../../components/dialog';
import { Icon } from '../../../components/icon';
import { Touchable } from '../../../components/touchable';
import { formatMapScale } from '../../../formats/sheet/legend';
import {
  MAX_PNG_PIXEL_COUNT,
  MAX_PNG_SIDE_PIXELS,
  type PngLayout,
} from '../../../formats/sheet/pngSheet';
import { createStylesHook } from '../../../hook/useTheme';
import { formatNumber } from '../../../survey/numberText';
import { PNG_BACKGROUNDS, type PngBackground } from '../pngBackgrounds';
import { OptionCard } from './optionCard';
import type { RadioRowProps } from './radioRow';

interface PngOptionsProps {
  layouts: readonly PngLayout[];
  selectedLayout: PngLayout;
  background: PngBackground;
  isDisabled: boolean;
  onScaleChange(scaleDenominator: number): void;
  onBackgroundChange(background: PngBackground): void;
}

const LIMIT_REASONS = {
  side: `Over ${formatNumber(MAX_PNG_SIDE_PIXELS, 0)} pixels a side`,
  area: `Over ${MAX_PNG_PIXEL_COUNT / 1e6} megapixels`,
};

export function formatPixelSize({ pixelSize }: PngLayout): string {
  return `${formatNumber(pixelSize.width, 0)} × ${formatNumber(pixelSize.height, 0)} px`;
}

export function PngOptions(props: PngOptionsProps): ReactNode {
  const { layouts, selectedLayout, background, isDisabled, onScaleChange, onBackgroundChange } =
    props;
  const styles = useStyles();
  const scaleOptions = layouts.map((layout) => ({
    label: formatMapScale(layout.sheet.scaleDenominator),
    description: formatPixelSize(layout),
    isSelected: layout === selectedLayout,
    disabledReason: layout.exceededLimit ? LIMIT_REASONS[layout.exceededLimit] : undefined,
    onPress: () => onScaleChange(layout.sheet.scaleDenominator),
  }));
  const backgroundOptions = (Object.keys(PNG_BACKGROUNDS) as PngBackground[]).map((value) => ({
    label: PNG_BACKGROUNDS[value].label,
    description: PNG_BACKGROUNDS[value].description,
    isSelected: value === background,
    onPress: () => onBackgroundChange(value),
  }));
  return (
    <View style={styles.row}>
      <OptionPicker label="Scale" options={scaleOptions} isDisabled={isDisabled} />
      <OptionPicker label="Background" options={backgroundOptions} isDisabled={isDisabled} />
    </View>
  );
}

interface OptionPickerProps {
  label: string;
  options: readonly RadioRowProps[];
  isDisabled: boolean;
}

/** A field that shows the selected option, and opens a dialog with all of them. */
function OptionPicker({ label, options, isDisabled }: OptionPickerProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const value = options.find((option) => option.isSelected)?.label;
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={`${label}, ${value}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        <View style={styles.fieldLabel}>
          <AppText variant="small" color="secondaryText">
            {label}
          </AppText>
          <Icon name="chevron-down" size={14} color="secondaryText" />
        </View>
        <AppText variant="heading">{value}</AppText>
      </Touchable>
      {isOpen && (
        <Dialog
          title={label}
          buttons={[{ label: 'Cancel', variant: 'secondary', onPress: close }]}
          onDismiss={close}
        >
          <View role="radiogroup" aria-label={label} style={styles.options}>
            {options.map((option) => (
              <OptionCard
                key={option.label}
                {...option}
                onPress={() => {
                  option.onPress();
                  close();
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 12, paddingBottom: 10 },
  field: {
    flexGrow: 1,
    minWidth: '40%',
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.background,
  },
  fieldLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  options: { gap: 6 },
}));
