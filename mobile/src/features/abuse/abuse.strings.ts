import { defineStrings } from "@/i18n";

export const abuseStrings = defineStrings({
  en: {
    report: "Report",
    reportReason: "What is wrong with it?",
    reportSend: "Send report",
    reportSent: "Thank you. We will look into it.",
  },
  zh: {
    report: "举报",
    reportReason: "这个项目有什么问题？",
    reportSend: "提交举报",
    reportSent: "感谢反馈，我们会尽快核实。",
  },
});
