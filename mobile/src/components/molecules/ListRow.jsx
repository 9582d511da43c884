import { AppText } from '../atoms/AppText.jsx';
import { IconTile } from '../atoms/IconTile.jsx';
import { RowFrame } from './RowFrame.jsx';

/** A title over a subtitle, after an icon tile or `leading`. It takes the other props of RowFrame. */
export function ListRow({ title, subtitle, icon, tone, leading, titleColor, titleLines, children, ...frameProps }) {
  return (
    <RowFrame leading={icon ? <IconTile icon={icon} tone={tone} /> : leading} {...frameProps}>
      <AppText weight="medium" color={titleColor} numberOfLines={titleLines}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      )}
      {children}
    </RowFrame>
  );
}
