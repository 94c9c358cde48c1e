import { useTranslation } from 'react-i18next';

import { Icon, ListRow, ListSection, NavigationHeader, Screen } from '@/src/components/ui';
import { openWebLink } from '@/src/services/webLinks';

import { CREDITS } from './credits';

const GROUPS = ['data', 'fonts', 'software'] as const;

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationHeader title={t('settings.about.licences')} />}>
      {GROUPS.map((group) => (
        <ListSection key={group} title={t(`settings.about.${group}`)}>
          {CREDITS[group].map(({ name, licence, url }) => (
            <ListRow
              key={name}
              label={name}
              labelLang="en"
              description={licence}
              trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
              onPress={() => openWebLink(url)}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}
