import type { ReactElement } from 'react';
import { filterByKind, listBufferIds } from '@/core/editor/bufferChoices';
import { findBuffer } from '@/core/editor/bufferEdits';
import { updateElement } from '@/core/editor/viewEdits';
import { isControlType, type ViewElement } from '@/core/experiment/elementSchema';
import { Select } from '@/ui/Select';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextField } from '@/ui/TextField';
import { Caption } from '../../views/Caption';
import { useEditor } from '../EditorContext';
import { BufferFields } from '../fields/BufferFields';
import { BufferSelect } from '../fields/BufferSelect';
import { FieldRow, MoreFields } from '../fields/FieldGroup';
import { NumberField } from '../fields/NumberField';
import { BindingFields, BindingList } from './BindingFields';
import { ELEMENT_SETTINGS, type ElementSetting } from './elementSettings';
import { OptionFields } from './OptionFields';

export function ElementForm({ element }: { element: ViewElement }): ReactElement {
  const { draft } = useEditor();
  const { main, more } = ELEMENT_SETTINGS[element.type];
  const controlledBuffer = isControlType(element.type) && findBuffer(draft, element.bindings[0]);
  const renderSettings = (settings: ElementSetting[]): ReactElement[] =>
    settings.map((setting) => (
      <SettingField key={setting.label} element={element} setting={setting} />
    ));
  return (
    <>
      {controlledBuffer ? (
        <BufferFields buffer={controlledBuffer} />
      ) : (
        <BindingFields element={element} />
      )}
      {renderSettings(main)}
      <MoreFields>
        {controlledBuffer && <BindingFields element={element} />}
        {renderSettings(more)}
      </MoreFields>
    </>
  );
}

interface SettingFieldProps {
  element: ViewElement;
  setting: ElementSetting;
}

function SettingField({ element, setting }: SettingFieldProps): ReactElement {
  const { draft, plan, edit } = useEditor();
  const { label, caption } = setting;
  const changeField = (key: keyof ViewElement, value: unknown): void =>
    void edit(updateElement(draft, element.id, { [key]: value }), `${element.id}:${key}`);

  switch (setting.type) {
    case 'text':
      return (
        <TextField
          label={label}
          caption={caption}
          value={element[setting.key]}
          onChangeText={(text) => changeField(setting.key, text)}
          multiline={setting.isMultiline}
          autoCapitalize={setting.key === 'unit' || setting.key === 'xUnit' ? 'none' : 'sentences'}
        />
      );
    case 'number': {
      const { key, min, max, isInteger } = setting;
      return (
        <NumberField
          {...{ label, caption, min, max, isInteger }}
          value={element[key]}
          onChange={(value) => changeField(key, value)}
        />
      );
    }
    case 'range':
      return (
        <>
          <FieldRow>
            {setting.keys.map((key, index) => (
              <NumberField
                key={key}
                label={index === 0 ? label : setting.maxLabel}
                value={element[key]}
                onChange={(value) => changeField(key, value)}
              />
            ))}
          </FieldRow>
          <Caption>{caption ?? ''}</Caption>
        </>
      );
    case 'switch':
      return (
        <SwitchRow
          label={label}
          value={element[setting.key]}
          onChange={(isOn) => changeField(setting.key, isOn)}
        />
      );
    case 'choice':
      return (
        <Select
          label={label}
          options={setting.choices.map(([, text], index) => ({ value: index, label: text }))}
          value={setting.choices.findIndex(([value]) => value === element[setting.key])}
          onChange={(index) => changeField(setting.key, setting.choices[index][0])}
        />
      );
    case 'numberBindings':
      return (
        <BindingList
          labels={[label, setting.secondLabel]}
          requiredCount={0}
          bufferIds={filterByKind(listBufferIds(draft), plan, ['parameter', 'stream'])}
          value={element[setting.key]}
          onChange={(bufferIds) => changeField(setting.key, bufferIds)}
        />
      );
    case 'parameterBinding':
      return (
        <BufferSelect
          label={label}
          noneLabel="None"
          bufferIds={filterByKind(listBufferIds(draft), plan, ['parameter'])}
          value={element[setting.key]}
          onChange={(bufferId) => changeField(setting.key, bufferId)}
        />
      );
    case 'options':
      return <OptionFields element={element} title={label} />;
  }
}
