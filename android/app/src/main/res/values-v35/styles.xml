<resources>
    <style name="AppTheme" parent="BaseAppTheme">
        <!-- React Native measures text by glyph advances. Breaking it by glyph bounds can wrap the last word out of view. -->
        <item name="android:useBoundsForWidth">false</item>
    </style>
</resources>
