<resources>
    <color name="bootsplash_background">#1a2151</color>
    <color name="brand_navy">#1a2151</color>
    <color name="control_accent">#1a2151</color>
    <color name="page_background">#f8f9fc</color>
</resources>
