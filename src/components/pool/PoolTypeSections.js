import { INSTALL_LABELS, SANITIZER_LABELS, SURFACE_LABELS } from '../../domain/pool/poolLabels';
import { ChoiceField, FormSection, TileGroup } from '../forms';

const SANITIZER_ICONS = { chlorine: 'water-outline', salt: 'shaker-outline' };
const INSTALL_ICONS = { inground: 'arrow-collapse-down', aboveground: 'arrow-expand-up' };
const SURFACE_ICONS = { plaster: 'texture-box', vinyl: 'layers-outline', fiberglass: 'shimmer' };

export function PoolTypeSections({ onInstallChange }) {
  return (
    <>
      <FormSection icon="water-check-outline" title="How is it sanitized?">
        <ChoiceField
          name="sanitizer"
          label="Sanitizer"
          component={TileGroup}
          options={SANITIZER_LABELS}
          icons={SANITIZER_ICONS}
        />
      </FormSection>
      <FormSection icon="pool" title="How is it built?">
        <ChoiceField
          name="install"
          label="Install type"
          component={TileGroup}
          options={INSTALL_LABELS}
          icons={INSTALL_ICONS}
          onChange={onInstallChange}
        />
        <ChoiceField
          name="surface"
          label="Surface"
          component={TileGroup}
          options={SURFACE_LABELS}
          icons={SURFACE_ICONS}
        />
      </FormSection>
    </>
  );
}
