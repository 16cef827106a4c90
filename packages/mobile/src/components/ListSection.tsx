// A card of rows under its title. With no rows it shows nothing.

import { Children, type PropsWithChildren } from 'react';
import { ListCard } from './ListCard';
import { SectionTitle } from './SectionTitle';

export function ListSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ListCard>{children}</ListCard>
    </>
  );
}
