import { expect, test } from "vitest";
import { CHAINS_BY_GROUP } from "./chains.ts";
import { chainNamed, recogniseChain } from "./recognise-chain.ts";

test("the directory has at least 120 chains, each found by its own name", () => {
  const names = Object.values(CHAINS_BY_GROUP)
    .flatMap((byTier) => Object.values(byTier).flatMap((entries) => entries.split(" ")))
    .map((entry) => entry.split("|")[0].replace(/^[~^@]/, ""));
  expect(new Set(names).size).toBe(names.length);
  expect(names.length).toBeGreaterThanOrEqual(120);
  expect(names.map((name) => recogniseChain(`${name}酒店(示例店)`)?.name)).toEqual(names);
});

test.each([
  ["汉庭酒店(示例路店)", "汉庭"],
  ["示例广场希尔顿欢朋酒店", "欢朋"],
  ["示例湖万豪万枫酒店", "万枫"],
  ["如家商旅酒店（示例站店）", "如家商旅"],
  ["Hanting Hotel Example Road", "汉庭"],
  ["７天连锁酒店", "7天"],
  ["成都四季酒店", "四季"],
  ["北京示例路地铁站轻居酒店", "亚朵轻居"],
  ["北京云杉轻居酒店", undefined],
  ["云杉酒店(希尔顿酒店对面店)", undefined],
  ["万豪商务宾馆", undefined],
  ["春暖四季酒店", undefined],
  ["香格里拉市松赞客栈", undefined],
  ["17天酒店", undefined],
])("%s", (name, chain) => expect(recogniseChain(name)?.name).toBe(chain));

test("a stated brand finds its group and tier", () => {
  expect(chainNamed("全季酒店")).toEqual({ name: "全季", group: "华住", tier: "midscale" });
  expect(chainNamed("云杉")).toBeNull();
});
