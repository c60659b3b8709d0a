import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/app/browse/filters/ChipRow';
import { AddCourseSheet } from '@/components/AddCourseSheet';
import { Chip } from '@/components/ui/Chip';
import { playHaptic } from '@/components/ui/haptics';
import { spacing } from '@/constants/theme';
import { useSavedCourses } from '@/hooks/useSavedCourses';

interface CourseChipsProps {
  selectedCourse?: string;
  onSelect(course?: string): void;
}

export function CourseChips({ selectedCourse, onSelect }: CourseChipsProps) {
  const { savedCourses } = useSavedCourses();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCourse(course?: string) {
    playHaptic('selection');
    onSelect(course);
  }

  return (
    <View style={styles.container}>
      <ChipRow label="Courses">
        <Chip
          label="All"
          isSelected={selectedCourse === undefined}
          onPress={() => selectCourse()}
        />
        {selectedCourse !== undefined && !savedCourses.includes(selectedCourse) && (
          <Chip label={selectedCourse} isSelected isRemovable onPress={() => selectCourse()} />
        )}
        {savedCourses.map((course) => (
          <Chip
            key={course}
            label={course}
            isSelected={course === selectedCourse}
            onPress={() => selectCourse(course)}
          />
        ))}
        <Chip label="Add course" icon="add" isDashed onPress={() => setIsSheetOpen(true)} />
      </ChipRow>
      <AddCourseSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onAdded={([firstCourse]) => onSelect(firstCourse)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: 10, paddingBottom: spacing.xs } });
