import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../../components/ui/Icon';
import { Page } from '../../../components/ui/Page';
import { Pill } from '../../../components/ui/Pill';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useListener } from '../../../hooks/useListener';
import { adminText, formatLabelWithCount } from '../../../i18n/admin';
import { commonText } from '../../../i18n/common';
import {
  ADMIN_PAGE_SIZE,
  createIncidentsQuery,
  createPendingVerificationsQuery,
} from '../../../services/admin';
import { AuditLog } from './AuditLog';
import { BookingDirectory } from './BookingDirectory';
import { CaregiverDirectory } from './CaregiverDirectory';
import { IncidentQueue } from './IncidentQueue';
import { VerificationQueue } from './VerificationQueue';

const SECTIONS = ['incidents', 'verifications', 'bookings', 'caregivers', 'audit'] as const;
type AdminSection = (typeof SECTIONS)[number];

const SECTION_DETAILS: Record<AdminSection, { icon: IconName; Content: ComponentType }> = {
  incidents: { icon: 'flag', Content: IncidentQueue },
  verifications: { icon: 'shield-checkmark', Content: VerificationQueue },
  bookings: { icon: 'calendar', Content: BookingDirectory },
  caregivers: { icon: 'people', Content: CaregiverDirectory },
  audit: { icon: 'document-text', Content: AuditLog },
};

/** The two queues show how many items wait in them. */
function useSectionLabels(): Record<AdminSection, string> {
  const { incidents, verifications } = adminText.sections;
  const openCount = useListener(createIncidentsQuery('open').createPageSource()).data?.length;
  const pendingCount = useListener(createPendingVerificationsQuery().createPageSource()).data
    ?.length;
  return {
    ...adminText.sections,
    incidents: formatLabelWithCount(incidents, openCount, ADMIN_PAGE_SIZE),
    verifications: formatLabelWithCount(verifications, pendingCount, ADMIN_PAGE_SIZE),
  };
}

/** The section is a route parameter, so that it survives a reload. */
export function AdminScreen({ route }: StaticScreenProps<{ section?: AdminSection } | undefined>) {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const labels = useSectionLabels();
  const currentSection = SECTIONS.find((name) => name === route.params?.section) ?? 'incidents';
  const { Content } = SECTION_DETAILS[currentSection];

  return (
    <Page wide title={commonText.tabs.Admin} subtitle={adminText.sections[currentSection]}>
      <View className={isWide ? 'flex-row gap-8' : 'gap-4'}>
        <View
          role="radiogroup"
          aria-label={adminText.sectionsLabel}
          className={isWide ? 'w-48 gap-2' : 'flex-row flex-wrap gap-2'}
        >
          {SECTIONS.map((section) => (
            <Pill
              key={section}
              role="radio"
              icon={isWide ? SECTION_DETAILS[section].icon : undefined}
              label={labels[section]}
              isSelected={section === currentSection}
              onPress={() => navigation.dispatch(CommonActions.setParams({ section }))}
            />
          ))}
        </View>
        <View className={isWide ? 'flex-1 gap-4' : 'gap-4'}>
          <Content />
        </View>
      </View>
    </Page>
  );
}
