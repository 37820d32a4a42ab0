import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import { memo, useState } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { ChoiceSheet } from '../../../components/overlays/ChoiceSheet';
import type { FilterProps } from './FilterChips';

const ORDERS = [
  { sort: 'newest', title: 'Newest', icon: Clock },
  { sort: 'title', title: 'Title', icon: ArrowDownAZ },
  { sort: 'rating', title: 'Rating', icon: Star },
] as const;

export const SortButton = memo(function SortButton({
  filter,
  onChange,
}: FilterProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        label="Sort"
        variant="inset"
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        title="Sort by"
        visible={open}
        onClose={() => setOpen(false)}
        choices={ORDERS.map(({ sort, ...choice }) => ({
          ...choice,
          selected: sort === filter.sort,
          onChoose: () => onChange({ sort }),
        }))}
      />
    </>
  );
});
