import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { IconCircle, ListRow, type IconComponent, type Tone } from '../../ui';

interface LinkRowProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  subtitle?: string;
  caption?: string | null;
  href: Href;
}

export function LinkRow({ icon, tone = 'accent', href, ...text }: LinkRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      hasChevron
      onPress={() => router.navigate(href)}
      {...text}
    />
  );
}
