import { useLingui } from '@lingui/react/macro';
import type { ScreenContainerProps } from '@salon/booking/booking-provider';
import { createLinkProps } from '@salon/booking/link-props';
import { PRODUCT_NAME } from '@salon/domain/product';
import { Icon } from '@salon/ui/components/icon';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { Touchable } from '@salon/ui/components/touchable';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePageData } from '../page-data';
import { LanguageLink } from './language-link';

/** A centred column in the document's own scroll area, where the browser keeps the focused field visible. */
export function PageContainer(props: ScreenContainerProps): ReactNode {
  const { title, hasOwnHeading, backLink, footer, isFooterSticky, children } = props;
  const { t } = useLingui();
  const { business, booking, homeUrl } = usePageData();
  const siteName = (business ?? booking?.business)?.name ?? PRODUCT_NAME;

  return (
    <Column gap="xl" style={styles.page}>
      <title>{`${title} · ${title === siteName ? t`Book an appointment` : siteName}`}</title>
      <Column role="main" tabIndex={-1} gap="xl" style={styles.main}>
        {!hasOwnHeading && (
          <Column>
            {backLink && <BackLink {...backLink} />}
            <Text variant="title" headingLevel={1}>
              {title}
            </Text>
          </Column>
        )}
        {children}
        {footer ? (
          <div className={isFooterSticky ? 'sticky-footer' : undefined}>
            <Column gap="md">{footer}</Column>
          </div>
        ) : null}
      </Column>
      <Row role="contentinfo" canWrap style={styles.pageFooter}>
        <Touchable style={styles.privacyLink} {...createLinkProps(`${homeUrl}/privacy`)}>
          <Text variant="caption" color="textMuted">
            {PRODUCT_NAME} · {t`Privacy`}
          </Text>
        </Touchable>
        <LanguageLink />
      </Row>
    </Column>
  );
}

function BackLink({ label, href }: { label: string; href: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Touchable aria-label={t`Back: ${label}`} style={styles.backLink} {...createLinkProps(href)}>
      <Icon icon={ChevronLeft} color="primary" />
      <Text variant="detail" color="primary" isStrong numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 600, marginHorizontal: 'auto', padding: SCREEN_MARGIN },
  main: { minHeight: 480 },
  backLink: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.xs,
  },
  privacyLink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pageFooter: { justifyContent: 'space-between' },
});
