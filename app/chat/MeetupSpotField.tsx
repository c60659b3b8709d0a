import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';

interface MeetupSpotFieldProps {
  campusSpots: string[];
  value: string;
  error?: string;
  onChange(spot: string): void;
}

export function MeetupSpotField({ campusSpots, value, error, onChange }: MeetupSpotFieldProps) {
  const [isTyped, setIsTyped] = useState(false);

  function changeSpot(spot: string, isTypedSpot: boolean) {
    setIsTyped(isTypedSpot);
    onChange(spot);
  }

  return (
    <Field label="Campus spot">
      {campusSpots.length > 0 && (
        <ChipGroup role="radiogroup" label="Campus spot">
          {campusSpots.map((spot) => (
            <Chip
              key={spot}
              label={spot}
              isSelected={!isTyped && spot === value}
              onPress={() => changeSpot(spot, false)}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        isLabelHidden
        label="Another spot"
        icon="location-outline"
        placeholder={campusSpots.length > 0 ? 'Or type another spot' : 'Type a public spot'}
        returnKeyType="done"
        value={isTyped ? value : ''}
        error={error}
        onChangeText={(text) => changeSpot(text, true)}
      />
    </Field>
  );
}
