<!-- Android 11 and earlier, for backup and transfer alike. An include excludes everything else. -->
<full-backup-content>
    <include domain="file" path="device-backup" />
</full-backup-content>
