<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <!-- The system derives the launch screen from windowBackground and the launcher icon. -->
        <item name="android:windowBackground">@color/background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
