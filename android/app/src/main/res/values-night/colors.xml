<resources>
    <color name="bootsplash_background">#0d112b</color>
    <color name="control_accent">#c2c9ff</color>
    <color name="page_background">#0d112b</color>
</resources>
