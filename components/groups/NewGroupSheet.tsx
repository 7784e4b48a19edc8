import { type ReactNode, useState } from "react";

import EmojiBadge from "@/components/EmojiBadge";
import IconTile from "@/components/IconTile";
import ListRow from "@/components/ListRow";
import Sheet from "@/components/Sheet";
import { commonText } from "@/locales/en/common";
import { drawText } from "@/locales/en/draw";
import { groupsText } from "@/locales/en/groups";
import { type Template, TEMPLATES } from "@/locales/en/templates";

interface NewGroupSheetProps {
  onBlank: () => void;
  onTemplate: (template: Template) => void;
  onAskAi: () => void;
  onClose: () => void;
}

export default function NewGroupSheet({
  onBlank,
  onTemplate,
  onAskAi,
  onClose,
}: NewGroupSheetProps): ReactNode {
  const [showsTemplates, setShowsTemplates] = useState(false);

  return showsTemplates ? (
    <Sheet
      title={groupsText.fromTemplate}
      onBack={() => setShowsTemplates(false)}
      onClose={onClose}
    >
      {TEMPLATES.map((template) => (
        <ListRow
          key={template.key}
          outlined
          leading={<EmojiBadge emoji={template.emoji} size={44} />}
          title={template.name}
          detail={drawText.optionCount(template.labels.length)}
          onPress={() => onTemplate(template)}
        />
      ))}
    </Sheet>
  ) : (
    <Sheet title={groupsText.newGroup} onClose={onClose}>
      <ListRow
        outlined
        leading={<IconTile icon="plus" />}
        title={groupsText.blank}
        detail={groupsText.blankDetail}
        onPress={onBlank}
      />
      <ListRow
        outlined
        leading={<IconTile icon="grid" tone="green" />}
        title={groupsText.fromTemplate}
        detail={groupsText.fromTemplateDetail}
        onPress={() => setShowsTemplates(true)}
      />
      <ListRow
        outlined
        leading={<IconTile icon="zap" tone="amber" />}
        title={commonText.askAi}
        detail={groupsText.askAiDetail}
        onPress={onAskAi}
      />
    </Sheet>
  );
}
