import { cacheSuccess } from "../cache-success";

it("returns the first result to every caller", async () => {
  const getHandle = cacheSuccess(async () => ({}));

  expect(await getHandle()).toBe(await getHandle());
});

it("loads again after a rejection", async () => {
  const getHandle = cacheSuccess(
    jest
      .fn()
      .mockRejectedValueOnce(new Error("Open failed"))
      .mockResolvedValue("handle"),
  );
  await expect(getHandle()).rejects.toThrow("Open failed");

  expect(await getHandle()).toBe("handle");
});
