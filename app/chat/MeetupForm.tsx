import { useFormik } from 'formik';
import { useState } from 'react';

import { MeetupSpotField } from '@/app/chat/MeetupSpotField';
import { MeetupTimeFields } from '@/app/chat/MeetupTimeFields';
import { Button } from '@/components/ui/Button';
import { getDefaultMeetupTime } from '@/lib/chat/meetupTime';
import type { MessageContent } from '@/lib/chat/queuedMessage';
import { meetupSchema } from '@/lib/validation/message';
import { toSingleLine } from '@/lib/validation/text';

interface MeetupFormProps {
  campusSpots: string[];
  onUnsavedTextChange(hasUnsavedText: boolean): void;
  onSubmit(content: MessageContent): void;
}

export function MeetupForm({ campusSpots, onUnsavedTextChange, onSubmit }: MeetupFormProps) {
  const [initialValues] = useState(() => ({
    meetupSpot: campusSpots[0] ?? '',
    meetupAt: getDefaultMeetupTime(new Date()),
  }));
  const { values, errors, isSubmitting, setFieldValue, submitForm } = useFormik({
    initialValues,
    validationSchema: meetupSchema,
    // `isSubmitting` stays set, so that a second tap on the closing sheet sends nothing.
    onSubmit: ({ meetupSpot, meetupAt }) =>
      onSubmit({
        kind: 'meetup',
        meetupSpot: toSingleLine(meetupSpot),
        meetupAt: meetupAt.toISOString(),
      }),
  });

  function changeSpot(spot: string) {
    void setFieldValue('meetupSpot', spot);
    onUnsavedTextChange(spot.trim() !== '' && !campusSpots.includes(spot));
  }

  return (
    <>
      <MeetupSpotField
        campusSpots={campusSpots}
        value={values.meetupSpot}
        error={errors.meetupSpot}
        onChange={changeSpot}
      />
      <MeetupTimeFields
        value={values.meetupAt}
        error={typeof errors.meetupAt === 'string' ? errors.meetupAt : undefined}
        onChange={(time) => setFieldValue('meetupAt', time)}
      />
      <Button label="Send suggestion" isDisabled={isSubmitting} onPress={submitForm} />
    </>
  );
}
