/** The app's teal on neutral greys: flat, with hairline borders and the system's own typeface. */
import { COLORS, type Scheme } from "@hotel-invest/common/theme";
import { defaultTheme, type RaThemeOptions } from "react-admin";
import { PageControls } from "../parts/PageControls.tsx";
import { OperatorMenu } from "./OperatorMenu.tsx";

/** The server sorts lists, changes one record at a time, and has the last word on a form. */
const BEHAVIOUR = {
  RaList: { defaultProps: { exporter: false, perPage: 25, pagination: <PageControls /> } },
  RaDataTable: { defaultProps: { bulkActionButtons: false } },
  RaDataTableHeadCell: { defaultProps: { disableSort: true } },
  RaEdit: { defaultProps: { mutationMode: "pessimistic" } },
  RaDeleteButton: { defaultProps: { mutationMode: "pessimistic" } },
} as const;

function themeOf(mode: Scheme): RaThemeOptions {
  const colours = COLORS[mode];
  const hairline = `1px solid ${colours.border}`;
  return {
    sidebar: { width: 230, closedWidth: 56 },
    shape: { borderRadius: 10 },
    typography: {
      fontFamily: 'system-ui, "PingFang SC", "Microsoft YaHei", sans-serif',
      button: { textTransform: "none" },
      h6: { fontSize: 17, fontWeight: 600 },
    },
    palette: {
      mode,
      primary: { main: colours.primary },
      secondary: { main: colours.primary },
      error: { main: colours.destructive },
      warning: { main: colours.warning },
      divider: colours.border,
      background: { default: colours.background, paper: colours.card },
      text: { primary: colours.foreground, secondary: colours["muted-foreground"] },
    },
    components: {
      ...defaultTheme.components,
      ...BEHAVIOUR,
      RaAppBar: { defaultProps: { userMenu: <OperatorMenu /> } },
      MuiAppBar: {
        defaultProps: { elevation: 0 },
        styleOverrides: {
          root: { background: colours.card, color: colours.foreground, borderBottom: hairline },
        },
      },
      RaToolbar: {
        styleOverrides: { root: { "&&": { background: "none", borderTop: hairline } } },
      },
      MuiCard: { defaultProps: { variant: "outlined" } },
      MuiButton: { defaultProps: { disableElevation: true } },
      MuiTextField: {
        defaultProps: { variant: "outlined", margin: "dense", size: "small", fullWidth: true },
      },
      MuiFormControl: {
        defaultProps: { variant: "outlined", margin: "dense", size: "small", fullWidth: true },
      },
      MuiTableCell: {
        styleOverrides: {
          root: { fontVariantNumeric: "tabular-nums", paddingBlock: 10 },
          head: { color: colours["muted-foreground"], whiteSpace: "nowrap" },
        },
      },
      RaLayout: {
        styleOverrides: { root: { "& .RaLayout-content": { padding: "8px 24px 24px 16px" } } },
      },
      RaMenuItemLink: {
        styleOverrides: {
          root: {
            minHeight: 44,
            "& .MuiTypography-root": { fontSize: 15 },
            borderRadius: "0 22px 22px 0",
            "&.RaMenuItemLink-active": { background: colours.accent },
            "&.RaMenuItemLink-active, &.RaMenuItemLink-active svg": { color: colours.primary },
          },
        },
      },
    },
  };
}

export const lightTheme = themeOf("light");
export const darkTheme = themeOf("dark");
