import { COLOUR_NAMES, formatColour, isColourKey, MAX_SHORT_TEXT_LENGTH } from '@phone-shop/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toNullableText, type ValueBinding } from '../../../forms';
import { useFormat } from '../../../i18n';
import {
  Button,
  Chip,
  DetailRow,
  deviceColors,
  PageSheet,
  radii,
  Row,
  ScrollBody,
  TextField,
} from '../../../ui';

const COLOUR_KEYS = Object.keys(COLOUR_NAMES).filter(isColourKey);

function ColourSheet({
  value,
  onChange,
  onClose,
}: ValueBinding<string | null> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [customText, setCustomText] = useState(value === null || isColourKey(value) ? '' : value);
  const customColour = toNullableText(customText);

  function selectColour(colour: string | null): void {
    onChange(colour);
    onClose();
  }

  return (
    <PageSheet title={t('devices.fields.colour')} onClose={onClose}>
      <ScrollBody
        footer={
          <Button
            variant={customColour ? 'primary' : 'secondary'}
            label={customColour ? t('common.done') : t('devices.noColour')}
            onPress={() => selectColour(customColour)}
          />
        }
      >
        <Row gap="sm" canWrap>
          {COLOUR_KEYS.map((colour) => (
            <Chip
              key={colour}
              label={formatColour(colour, language)}
              isSelected={colour === value}
              leading={<View style={[styles.swatch, { backgroundColor: deviceColors[colour] }]} />}
              onPress={() => selectColour(colour)}
            />
          ))}
        </Row>
        <TextField
          label={t('devices.otherColour')}
          value={customText}
          onChangeText={setCustomText}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          autoCapitalize="sentences"
          onSubmitEditing={() => selectColour(customColour)}
        />
      </ScrollBody>
    </PageSheet>
  );
}

export function ColourRow(binding: ValueBinding<string | null>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DetailRow
        label={t('devices.fields.colour')}
        value={binding.value ? formatColour(binding.value, language) : t('common.choose')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ColourSheet {...binding} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: deviceColors.outline,
  },
});
