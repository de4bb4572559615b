<?xml version="1.0" encoding="utf-8"?>
<!--
  Only the device store moves to another phone. The keychain's entries cannot be decrypted there, and the ad
  network's identifiers and consent record belong to this device.
-->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="mmkv/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv/" />
    </device-transfer>
</data-extraction-rules>
