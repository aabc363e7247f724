import { formatMonth } from "@stepwell/rules/months.js";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { View } from "react-native";
import { formatDate } from "../utils/format";
import { parseTypedDate } from "../utils/typedDate";
import { Chip, ChipGroup } from "./Chip";
import { TextField } from "./TextField";

const ISO_MONTH = /^\d{4}-(0[1-9]|1[0-2])$/;
const AMBIGUOUS_MESSAGE = "Which date do you mean?";
const UNREADABLE_MESSAGE = "Enter a real date with its day, month and year.";

function convertTextToValue(text) {
  const dates = parseTypedDate(text);
  return dates.length === 1 ? dates[0] : text.trim();
}

function convertValueToText(value) {
  if (ISO_MONTH.test(value)) return formatMonth(value);
  return parseTypedDate(value).includes(value) ? formatDate(value) : value;
}

function getMessages(text, dates, { hint, error }) {
  if (dates.length === 1) return { hint: format(parseISO(dates[0]), "EEEE, MMMM d, yyyy"), error };
  if (dates.length > 1) return { hint: AMBIGUOUS_MESSAGE, error: error && AMBIGUOUS_MESSAGE };
  return { hint, error: error && text.trim() ? UNREADABLE_MESSAGE : error };
}

/**
 * A date typed in any ordinary spelling. `onChange` receives YYYY-MM-DD once the text means exactly
 * one date, "" when it is empty, and otherwise the text itself, so that the form's schema refuses
 * it and nothing typed is silently dropped.
 */
export function DateField({ value, onChange, hint, error, style, ...fieldProps }) {
  const [typedText, setTypedText] = useState("");
  const text =
    convertTextToValue(typedText) === value ? typedText : convertValueToText(value ?? "");
  const dates = parseTypedDate(text);

  function changeText(nextText) {
    setTypedText(nextText);
    onChange(convertTextToValue(nextText));
  }

  return (
    <View style={style}>
      <TextField
        icon={Calendar}
        placeholder="Month, day and year"
        autoCorrect={false}
        maxLength={40}
        value={text}
        onChange={changeText}
        {...getMessages(text, dates, { hint, error })}
        {...fieldProps}
      />
      {dates.length > 1 && (
        <ChipGroup>
          {dates.map(formatDate).map((date) => (
            <Chip key={date} label={date} onPress={() => changeText(date)} />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
