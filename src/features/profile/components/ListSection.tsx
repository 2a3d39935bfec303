import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider, SectionHeader } from '@/components/ui';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A heading and its items, with dividers between them. Renders nothing without items. */
export function ListSection({ title, children }: ListSectionProps): ReactElement | null {
  const items = Children.toArray(children);
  if (items.length === 0) return null;

  return (
    <View>
      {title ? <SectionHeader title={title} /> : null}
      {items.map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {item}
        </Fragment>
      ))}
    </View>
  );
}
