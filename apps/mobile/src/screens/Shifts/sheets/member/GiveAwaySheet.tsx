import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/atoms';
import { BottomSheet, SpotHeading, WriteButton } from '@/components/molecules';
import { PartHoursField } from '@/components/organisms';
import { usePartHours } from '@/hooks/shifts/usePartHours';
import { useOfferSpot } from '@/hooks/trades/useTradeWrites';
import type { FilledSpot } from '@/utils/spots/shiftSpots';
import { narrowedTo } from '@rigseat/domain';

import type { SheetProps } from '../types';
import { StillYoursNote } from './StillYoursNote';

const otherWays = [
  { name: 'offerToOne', label: 'Offer to one person' },
  { name: 'swap', label: 'Swap' },
] as const;

type Props = SheetProps<FilledSpot> & { asksForHours: boolean };

export function GiveAwaySheet({ spot, asksForHours, onOpen, onClose }: Props): ReactNode {
  const hours = usePartHours(spot);
  const offer = useOfferSpot();

  return (
    <BottomSheet
      footer={
        <WriteButton
          disabled={hours.fault !== null}
          label={asksForHours ? `Offer ${hours.length} to everyone` : 'Offer to everyone'}
          onPress={() => offer.run({ spotId: spot.id, ...hours.part }, onClose)}
          write={offer}
        />
      }
      onClose={onClose}
      title={asksForHours ? 'Give away some hours' : 'Give this shift away'}
    >
      <SpotHeading spot={spot} />
      {asksForHours && <PartHoursField hours={hours} />}
      <StillYoursNote />
      <Row wrap>
        {otherWays.map(({ name, label }) => (
          <Button
            disabled={hours.fault !== null || offer.isOffline || offer.isBusy}
            key={name}
            label={label}
            onPress={() => onOpen({ name, spot: narrowedTo(spot, hours.part) })}
            style={styles.share}
            variant="outlined"
          />
        ))}
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1 },
});
