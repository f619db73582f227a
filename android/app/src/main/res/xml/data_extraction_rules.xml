<!-- Android 12 and later. A section that has an include excludes everything else. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="device-backup" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="device-backup" />
    </device-transfer>
</data-extraction-rules>
