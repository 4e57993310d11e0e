<?xml version="1.0" encoding="utf-8"?>
<!--
    notifee resolves the icon by name at runtime, so the resource shrinker finds no reference to it.
    React Native generates raw/keep.xml, so this file needs a different name.
-->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
