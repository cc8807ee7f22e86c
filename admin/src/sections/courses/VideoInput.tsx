import { MAX_VIDEO_BYTES } from "@hotel-invest/common/academy";
import { Box, Button, FormHelperText, LinearProgress } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { InputHelperText, useInput } from "react-admin";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { FORM_UPLOAD } from "../../parts/RecordForm.tsx";

const TOO_LARGE = { en: "A video can be at most 500 MB", zh: "视频不能超过 500 MB" };
const UNPLAYABLE = { en: "This is not a playable MP4 video", zh: "这不是可播放的 MP4 视频" };

/** NaN if the browser can't play the file. */
function lengthOf(url: string): Promise<number> {
  return new Promise((resolve) => {
    const video = Object.assign(document.createElement("video"), { preload: "metadata", src: url });
    video.onloadedmetadata = video.onerror = () => resolve(Math.ceil(video.duration));
  });
}

/** For one lesson of the form: uploads its video, and fills in the length. */
export function VideoInput(): ReactElement {
  const say = useWording();
  const videoId = useInput({ source: "videoId" });
  const seconds = useInput({ source: "seconds" });
  const preview = useInput({ source: "videoUrl" }).field;
  const [sent, setSent] = useState(0);
  const upload = useMutation({
    mutationKey: FORM_UPLOAD,
    async mutationFn(file: File) {
      if (file.size > MAX_VIDEO_BYTES) throw new Error(say(TOO_LARGE));
      const url = URL.createObjectURL(file);
      const length = await lengthOf(url);
      if (!Number.isFinite(length)) throw new Error(say(UNPLAYABLE));
      const { id } = await api<{ id: string }>("/admin/videos", {
        body: file,
        onProgress: setSent,
      });
      return { id, length, url };
    },
    // Set here, it is the latest render's, so the video follows a lesson that moved meanwhile.
    onSuccess({ id, length, url }) {
      videoId.field.onChange(id);
      seconds.field.onChange(length);
      preview.onChange(url);
    },
  });
  const fault =
    upload.error?.message ?? (videoId.fieldState.error ?? seconds.fieldState.error)?.message;
  return (
    <Box sx={{ width: 240, my: 1 }}>
      {preview.value && <video src={preview.value} controls preload="metadata" width={240} />}
      <Button component="label" variant="outlined" fullWidth disabled={upload.isPending}>
        {say(
          videoId.field.value
            ? { en: "Replace video", zh: "更换视频" }
            : { en: "Upload video (MP4)", zh: "上传视频（MP4）" },
        )}
        <input
          type="file"
          accept="video/mp4"
          hidden
          onChange={({ target }) => {
            if (target.files?.[0]) upload.mutate(target.files[0]);
            target.value = "";
          }}
        />
      </Button>
      {upload.isPending && <LinearProgress variant="determinate" value={sent * 100} />}
      {fault && (
        <FormHelperText error>
          <InputHelperText error={fault} />
        </FormHelperText>
      )}
    </Box>
  );
}
