import {
  COURSE_STAGES,
  courseInputSchema,
  STAGE_LABELS,
  type Course,
} from "@hotel-invest/common/academy";
import SchoolOutlined from "@mui/icons-material/SchoolOutlined";
import type { ReactElement } from "react";
import {
  ArrayInput,
  BooleanField,
  BooleanInput,
  DataTable,
  List,
  SelectInput,
  SimpleFormIterator,
  TextInput,
} from "react-admin";
import { useWording } from "../../language.ts";
import { formPages, RecordForm } from "../../parts/RecordForm.tsx";
import type { ConsoleSection } from "../../section.ts";
import { VideoInput } from "./VideoInput.tsx";

function CourseList(): ReactElement {
  const say = useWording();
  return (
    <List>
      <DataTable>
        <DataTable.Col source="title" />
        <DataTable.Col source="teacher" />
        <DataTable.Col<Course> source="stage" render={({ stage }) => say(STAGE_LABELS[stage])} />
        <DataTable.Col<Course> source="lessons" render={({ lessons }) => lessons.length} />
        <DataTable.Col source="locked" field={BooleanField} />
      </DataTable>
    </List>
  );
}

function CourseForm(): ReactElement {
  const say = useWording();
  return (
    <RecordForm schema={courseInputSchema}>
      <TextInput source="title" />
      <TextInput source="teacher" parse={String} />
      <SelectInput
        source="stage"
        choices={COURSE_STAGES.map((id) => ({ id, name: say(STAGE_LABELS[id]) }))}
      />
      <TextInput source="description" multiline minRows={3} parse={String} />
      <BooleanInput source="locked" />
      <ArrayInput source="lessons">
        <SimpleFormIterator inline disableClear getItemLabel>
          <TextInput source="title" label={say({ en: "Lesson title", zh: "课时标题" })} />
          <VideoInput />
        </SimpleFormIterator>
      </ArrayInput>
    </RecordForm>
  );
}

const NEW_COURSE = { lessons: [{ title: "" }] };

export const coursesSection: ConsoleSection = {
  order: 50,
  resources: [
    {
      name: "courses",
      icon: SchoolOutlined,
      list: CourseList,
      ...formPages(<CourseForm />, NEW_COURSE),
    },
  ],
  strings: {
    resources: {
      courses: {
        name: { en: "Course |||| Courses", zh: "课程" },
        fields: {
          title: { en: "Title", zh: "标题" },
          teacher: { en: "Teacher", zh: "讲师" },
          stage: { en: "Stage", zh: "阶段" },
          description: { en: "Description", zh: "介绍" },
          locked: { en: "Members only", zh: "会员专享" },
          lessons: { en: "Lessons", zh: "课时" },
        },
      },
    },
  },
};
