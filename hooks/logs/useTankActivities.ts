import { useMemo, useState } from 'react';

import { useAllRecords } from '@/hooks/useRecords';
import {
  ACTIVITY_CATEGORIES,
  getActivityCategory,
  listTankActivities,
  splitIntoSections,
  type ActivityCategory,
} from '@/lib/domain/logs/activity';

import { useToday } from './useToday';

/** A tank's log in sections, with a filter over the categories that it has. */
export function useTankActivities(tankId: string) {
  const records = useAllRecords();
  const today = useToday();
  const [chosenCategory, setCategory] = useState<ActivityCategory | null>(null);

  const activities = useMemo(() => listTankActivities(records, tankId), [records, tankId]);
  const categories = useMemo(() => {
    const presentCategories = new Set(activities.map(getActivityCategory));
    return ACTIVITY_CATEGORIES.filter((candidate) => presentCategories.has(candidate));
  }, [activities]);
  // The filter lapses when its last row is deleted.
  const category = chosenCategory && categories.includes(chosenCategory) ? chosenCategory : null;

  const sections = useMemo(() => {
    const matches = category
      ? activities.filter((activity) => getActivityCategory(activity) === category)
      : activities;
    return splitIntoSections(matches, today);
  }, [activities, category, today]);

  return { sections, categories, category, setCategory };
}
