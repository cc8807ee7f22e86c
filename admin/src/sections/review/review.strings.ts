export const REVIEW_WORDS = {
  approve: { en: "Approve", zh: "通过" },
  approved: { en: "Approved", zh: "已通过" },
  reject: { en: "Reject", zh: "驳回" },
  takeDown: { en: "Take down", zh: "下架" },
  rejected: { en: "Done. The owner will see the reason.", zh: "已处理，发布者将看到原因。" },
  reason: { en: "Reason, shown to the owner", zh: "原因（发布者可见）" },
  photo: { en: "Photo", zh: "照片" },
  version: { en: "Version", zh: "版本" },
  empty: { en: "Nothing here.", zh: "暂无内容。" },
};
