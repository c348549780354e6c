import { MAX_ACCESSORY_QUANTITY } from '@phone-shop/domain';
import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ValueBinding } from '../../forms';
import { createStyles, Icon, radii, Row, sizes, Touchable, type IconComponent } from '../../ui';

interface StepButtonProps {
  icon: IconComponent;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, isDisabled, onPress }: StepButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabledButton]}
    >
      <Icon icon={icon} color={isDisabled ? 'textMuted' : 'accent'} />
    </Touchable>
  );
}

interface QuantityStepperProps extends ValueBinding<number> {
  minimum: number;
}

export function QuantityStepper({ value, onChange, minimum }: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <StepButton
        icon={MinusIcon}
        label={t('accessories.decrease')}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <StepButton
        icon={PlusIcon}
        label={t('accessories.increase')}
        isDisabled={value >= MAX_ACCESSORY_QUANTITY}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSubtle,
  },
  disabledButton: { backgroundColor: colors.fill },
}));
