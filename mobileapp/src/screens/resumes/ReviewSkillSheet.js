import {
  Button,
  ButtonPair,
  Divider,
  LevelPicker,
  Pill,
  Quote,
  SectionLabel,
  Sheet,
  Text,
} from "../../components";

export function ReviewSkillSheet({ skill, onChangeLevel, onRemove, onClose }) {
  const { name, level, reason, inferred, evidence } = skill;
  return (
    <Sheet
      title={name}
      accessory={inferred && <Pill tone="neutral" label="Inferred" />}
      onClose={onClose}
      footer={
        <ButtonPair>
          <Button variant="danger" label="Remove" onPress={onRemove} />
          <Button label="Done" onPress={onClose} />
        </ButtonPair>
      }
    >
      <LevelPicker value={level} onChange={onChangeLevel} />
      <Divider />
      <SectionLabel>Why it's on your list</SectionLabel>
      <Text variant="bodyStrong">{reason}</Text>
      {evidence.map((quote, index) => (
        <Quote key={index} {...quote} />
      ))}
    </Sheet>
  );
}
